import { colors } from '../theme.js';
import Row from './Row.js';
import Text from './Text.js';

/** A heading between cards. Its children sit at the far end of the line. */
export default function SectionTitle({ title, children }) {
  return (
    <Row>
      <Text fill variant="title" color={colors.navy} role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Row>
  );
}
