import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { InsetCard } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { GroupLabel } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import type { ThesisItem, ThesisVersion } from '@/lib/api/generated/api.schemas';
import { describeFile } from '@/lib/files/local-file';
import { groupBySection } from '@/lib/thesis/categories';
import { useVersionUploads } from '@/lib/thesis/version-uploads';

import { CategoryTile, ThesisStatusBadge } from './item-visuals';
import type { ItemSelection } from './thesis-split-view';
import { VersionUploadStatus } from './version-upload-status';

function describeVersion({ number, content_type: type, size }: ThesisVersion): string {
  return `Version ${number} · ${describeFile({ type, size })}`;
}

function ThesisItemRow({
  item,
  selectedId,
  onOpen,
}: ItemSelection & { item: ThesisItem }): ReactNode {
  const upload = useVersionUploads((uploads) => uploads[item.id]);
  return (
    <>
      <ListRow
        title={item.title}
        subtitle={item.versions[0] && describeVersion(item.versions[0])}
        leading={<CategoryTile category={item.category} />}
        trailing={<ThesisStatusBadge item={item} />}
        selected={item.id === selectedId}
        onPress={() => onOpen(item.id)}
      >
        {item.status === 'revise' && (
          <InsetCard className="gap-0.5">
            <Text numberOfLines={4}>“{item.decision_comment}”</Text>
            <Text variant="secondary">{item.decided_by_name}</Text>
          </InsetCard>
        )}
      </ListRow>
      {upload && (
        <View className="px-3.5 pb-3.5">
          <VersionUploadStatus item={item} upload={upload} />
        </View>
      )}
    </>
  );
}

export function ThesisItemSections({
  items,
  ...selection
}: ItemSelection & { items: ThesisItem[] }): ReactNode {
  return groupBySection(items).map((section) => (
    <Fragment key={section.title}>
      <GroupLabel title={section.title} className="pt-1" />
      <ListGroup>
        {section.items.map((item) => (
          <ThesisItemRow key={item.id} item={item} {...selection} />
        ))}
      </ListGroup>
    </Fragment>
  ));
}
