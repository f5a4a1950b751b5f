import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { Statement } from '@api/endpoints/statements';
import { Badge } from '@components/ui';
import { formatStatus, getDisplayStatus } from '../statementText';

const APPEARANCES = {
  empty: { tone: 'neutral' },
  pending: { tone: 'warning', icon: Clock },
  paid: { tone: 'brand', icon: CircleCheck },
  failed: { tone: 'danger', icon: CircleAlert },
} as const;

export function StatusBadge({ statement }: { statement: Statement }) {
  return (
    <Badge
      label={formatStatus(statement)}
      {...APPEARANCES[getDisplayStatus(statement)]}
    />
  );
}
