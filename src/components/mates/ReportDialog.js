import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button.js';
import Dialog from '../Dialog.js';
import ListRow from '../ListRow.js';

/** Lists Report and Block for each of `diners`, and Report for the message `messageId` if it is set. */
export default function ReportDialog({ messageId, diners, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <Dialog
      visible
      title={t('safety:report.title')}
      message={!messageId && t('safety:report.tapMessage')}
      onClose={onClose}
    >
      {messageId && (
        <ListRow
          icon="message-alert-outline"
          label={t('safety:report.message')}
          onPress={() => openScreen('Report', { targetType: 'message', targetId: messageId })}
        />
      )}
      {diners.map(({ id, nickname }) => (
        <Fragment key={id}>
          <ListRow
            icon="flag-outline"
            label={t('safety:report.diner', { nickname })}
            onPress={() => openScreen('Report', { targetType: 'user', targetId: id })}
          />
          <ListRow
            danger
            icon="cancel"
            label={t('safety:block.action', { nickname })}
            onPress={() => openScreen('Diner', { id })}
          />
        </Fragment>
      ))}
      <Button variant="outline" label={t('common:cancel')} onPress={onClose} />
    </Dialog>
  );
}
