import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import type { Competency } from '@/lib/api/generated/api.schemas';
import type { CountName } from '@/lib/competencies/labels';
import { describeCount, describeRequirements } from '@/lib/competencies/progress';
import { formatNumber } from '@/lib/text';

/** A chip on a phone truncates a longer title, so the hint repeats it. */
const MAX_CHIP_TITLE_LENGTH = 32;

interface ProgressHintProps {
  competency: Competency;
  /** Null until a role is chosen. The hint then lists every required count. */
  countName: CountName | null;
}

export function ProgressHint({ competency, countName }: ProgressHintProps): ReactNode {
  const titleLine = competency.title.length > MAX_CHIP_TITLE_LENGTH ? `${competency.title}\n` : '';
  if (!countName) {
    return <Banner icon={Target} message={titleLine + describeRequirements(competency)} />;
  }

  const count = competency.counts[countName];
  const pendingText = count.pending > 0 ? `, ${formatNumber(count.pending)} more pending` : '';
  if (count.required > 0 && count.achieved >= count.required) {
    const message = `${titleLine}Target met: ${describeCount(count, countName)}${pendingText}`;
    return <Banner icon={Target} tone="success" message={message} />;
  }
  return (
    <Banner
      icon={Target}
      message={`${titleLine}${describeCount(count, countName)} so far${pendingText}`}
    />
  );
}
