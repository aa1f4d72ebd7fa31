import RefusedDraftCard from '../../components/pedia/RefusedDraftCard.js';
import { useRefusedDrafts } from '../../hooks/useOutbox.js';

export default function RefusedDrafts() {
  return useRefusedDrafts().map((draft) => <RefusedDraftCard key={draft.name} draft={draft} />);
}
