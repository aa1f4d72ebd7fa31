import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip.js';
import Row from '../../components/Row.js';

const ICONS = { alone: 'account-outline', together: 'account-group-outline' };

/** The answer is optional, so a second tap takes it back. */
export default function CompanyInput({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <Row wrap>
      {Object.entries(ICONS).map(([company, icon]) => (
        <Chip
          key={company}
          role="checkbox"
          icon={icon}
          label={t(`reviews:company.${company}`)}
          selected={company === value}
          onPress={() => onChange(company === value ? null : company)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
