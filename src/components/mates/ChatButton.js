import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../Button.js';

export default function ChatButton({ table: { id, unread }, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={unread ? t('mates:chat.unread', { count: unread }) : t('mates:chat.title')}
      onPress={() => navigation.navigate('Chat', { id }, { pop: true })}
      {...buttonProps}
    />
  );
}
