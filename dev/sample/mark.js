/** Ends the city's name on a server that has the sample community, which is how the app knows. */
export const SAMPLE_MARK = ' (sample)';
