import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';

import { StackScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeader } from '@/components/ui/section-header';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useThesisItem } from '@/hooks/use-thesis-items';
import type { ThesisItemDetail } from '@/lib/api/generated/api.schemas';
import { queryClient } from '@/lib/api/query-client';
import { isCertificate, THESIS_CATEGORIES } from '@/lib/thesis/categories';

import { ItemManagement } from './item-management';
import { ThesisStatusBadge } from './item-visuals';
import { NewVersionAction } from './new-version-action';
import { ThesisFeedback } from './thesis-feedback';
import { ThesisReviewActions } from './thesis-review-actions';
import { VersionList } from './version-list';

interface ThesisItemScreenProps {
  itemId: string;
  onDeleted: () => void;
}

export function ThesisItemScreen({ itemId, onDeleted }: ThesisItemScreenProps): ReactNode {
  const isResident = useAccount().role === 'resident';
  const query = useThesisItem(itemId);
  const [openedVersion, setOpenedVersion] = useState<number>();
  const loadedItem = query.data;

  function renderFooter(item: ThesisItemDetail): ReactNode {
    if (item.archived) return null;
    if (isResident) return <NewVersionAction item={item} />;
    return <ThesisReviewActions item={item} openedVersion={openedVersion} />;
  }

  return (
    <StackScreen
      title={isCertificate(loadedItem?.category) ? 'Certificate' : 'Thesis item'}
      actions={loadedItem && <ThesisStatusBadge item={loadedItem} />}
      footer={loadedItem && renderFooter(loadedItem)}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ['thesis-item', itemId] })}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(item) => (
          <>
            <Text role="heading" aria-level={2} variant="title">
              {item.title}
            </Text>
            <Text tone="muted" className="-mt-2">
              {isResident ? '' : `${item.resident_name} · `}
              {THESIS_CATEGORIES[item.category].label}
            </Text>
            {item.archived && (
              <Banner
                tone="academic"
                icon={LockKeyhole}
                message="Accepted and archived. This item is read-only."
              />
            )}
            <VersionList
              item={item}
              versions={item.versions.slice(0, 1)}
              onOpen={setOpenedVersion}
            />
            <SectionHeader title="Feedback" />
            <ThesisFeedback item={item} />
            {item.versions.length > 1 && (
              <>
                <SectionHeader title="Earlier versions" />
                <VersionList item={item} versions={item.versions.slice(1)} />
              </>
            )}
            {isResident && !item.archived && <ItemManagement item={item} onDeleted={onDeleted} />}
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
