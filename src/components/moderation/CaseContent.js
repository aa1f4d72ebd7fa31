import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme.js';
import Row from '../Row.js';
import Quote from './Quote.js';

/** What was reported: as it stands, and in each earlier wording that drew a report. */
export default function CaseContent({ item: { targetId, content, conversation, reports, photos } }) {
  const { t } = useTranslation();
  const earlierTexts = [...new Set(reports.map(({ text }) => text))].filter((text) => text !== content?.text);

  return (
    <>
      {conversation.length === 0 && <Quote text={content?.text} />}
      {conversation.map(({ id, sender, text }) => (
        <Quote
          key={id}
          caption={id === targetId ? t('moderation:case.reportedMessage', sender) : sender.nickname}
          text={text}
          marked={id === targetId}
        />
      ))}
      {earlierTexts.map((text) => (
        <Quote marked key={text} caption={t('moderation:case.whenReported')} text={text} />
      ))}
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((uri, index) => (
            <Image
              key={index}
              source={{ uri }}
              cachePolicy="none"
              accessibilityLabel={t('moderation:case.photo', { number: index + 1 })}
              style={styles.photo}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '48%', aspectRatio: 1, borderRadius: radius.control },
});
