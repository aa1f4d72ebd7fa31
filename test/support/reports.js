export const targetOf = (targetType, { id }) => ({ targetType, targetId: id });
