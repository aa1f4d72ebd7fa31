import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../components/Chip.js';
import DayHeading from '../components/DayHeading.js';
import Figures from '../components/Figures.js';
import IconButton from '../components/IconButton.js';
import PagedList from '../components/PagedList.js';
import VisitCard from '../components/pedia/VisitCard.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import Text from '../components/Text.js';
import TextField from '../components/TextField.js';
import DeleteVisitDialog from '../forms/pedia/DeleteVisitDialog.js';
import EditVisitDialog from '../forms/pedia/EditVisitDialog.js';
import RefusedDrafts from '../forms/pedia/RefusedDrafts.js';
import { useCityDates } from '../hooks/useCityDates.js';
import { useQueuedWrites } from '../hooks/useOutbox.js';
import { useExportPedia, usePedia } from '../hooks/usePedia.js';
import { useLayout } from '../utils/useLayout.js';

function formatOfflineMessage(writes, t) {
  const count = writes.length;
  if (count === 0) return undefined;
  const areAllReviews = writes.every((write) => write.type === 'createReview');
  return areAllReviews ? t('pedia:offline.reviews', { count }) : t('pedia:offline.changes', { count });
}

const formatTotals = ({ visitCount, placeCount, revisitPercent }, t) => [
  { value: visitCount, label: t('pedia:totals.visits', { count: visitCount }) },
  { value: placeCount, label: t('pedia:totals.places', { count: placeCount }) },
  { value: revisitPercent === null ? '–' : `${revisitPercent}%`, label: t('reviews:summary.wouldReturn') },
];

export default function PediaScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay } = useCityDates();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  const [visitToEdit, setVisitToEdit] = useState(null);
  const [visitToDelete, setVisitToDelete] = useState(null);
  // Most days have one visit, so day headings would leave a second column empty. Each card shows its day instead.
  const { isWide } = useLayout();
  const { list, totals } = usePedia(searchText, { groupByDay: !isWide });
  const writes = useQueuedWrites();
  const exportPedia = useExportPedia();
  const isSearching = searchText !== null;
  const hasVisits = totals.visitCount > 0;

  const searchButton = (
    <IconButton
      icon={isSearching ? 'close' : 'magnify'}
      label={isSearching ? t('pedia:search.close') : t('pedia:search.label')}
      onPress={() => setSearchText(isSearching ? null : '')}
    />
  );
  const searchField = (
    <TextField
      autoFocus
      hideLabel
      icon="magnify"
      label={t('pedia:search.label')}
      placeholder={t('pedia:search.placeholder')}
      value={searchText}
      onChangeText={setSearchText}
      autoCorrect={false}
      returnKeyType="search"
    />
  );
  const noMatchesState = {
    icon: 'magnify',
    title: t('pedia:search.none'),
    action: { label: t('pedia:search.showAll'), onPress: () => setSearchText(null) },
  };
  const noVisitsState = {
    icon: 'book-open-variant',
    title: t('pedia:empty.title'),
    message: t('pedia:empty.message'),
    action: { label: t('pedia:empty.action'), onPress: () => navigation.navigate('Home') },
  };

  function renderRow({ item }) {
    if (item.rowType === 'day') return <DayHeading label={formatDay(item.id)} />;
    const dayText = isWide ? formatDay(item.visitedOn) : undefined;
    return <VisitCard visit={item} dayText={dayText} onEdit={setVisitToEdit} onDelete={setVisitToDelete} />;
  }

  return (
    <Screen
      title={t('common:tabs.pedia')}
      subtitle={!hasVisits && t('pedia:subtitle')}
      actions={(hasVisits || isSearching) && searchButton}
      header={isSearching ? searchField : hasVisits && <Figures figures={formatTotals(totals, t)} />}
      offlineMessage={formatOfflineMessage(writes, t)}
    >
      <PagedList
        query={list}
        header={
          !isSearching && (
            <>
              <Row wrap>
                <Chip
                  role="button"
                  icon="bookmark-outline"
                  label={t('search:saved.title')}
                  onPress={() => navigation.navigate('SavedPlaces')}
                />
                {hasVisits && (
                  <Chip
                    role="button"
                    icon="export-variant"
                    label={t('pedia:export')}
                    disabled={exportPedia.isPending}
                    onPress={() => exportPedia.mutate()}
                  />
                )}
              </Row>
              <RefusedDrafts />
            </>
          )
        }
        renderItem={renderRow}
        empty={isSearching ? noMatchesState : noVisitsState}
        footer={
          list.data?.isTruncated && (
            <Text variant="detail" align="center">
              {t('pedia:truncated')}
            </Text>
          )
        }
      />
      {visitToEdit && <EditVisitDialog visit={visitToEdit} onClose={() => setVisitToEdit(null)} />}
      {visitToDelete && <DeleteVisitDialog visit={visitToDelete} onClose={() => setVisitToDelete(null)} />}
    </Screen>
  );
}
