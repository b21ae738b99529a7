import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { RowContent } from '@/components/ui/list-row';
import { RequestDialog } from '@/components/ui/request-dialog';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import type { LogbookExport } from '@/lib/api/generated/api.schemas';
import { revokeExport } from '@/lib/api/generated/exports';
import { formatDate, formatTimestamp } from '@/lib/dates';
import { formatCount } from '@/lib/text';

export function ExportCard({ logbookExport }: { logbookExport: LogbookExport }): ReactNode {
  const { id, start_date, end_date, entry_count, revoked_at } = logbookExport;
  const isResident = useAccount().role === 'resident';
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <Card>
      <RowContent
        leading={<IconTile icon={FileText} tone={revoked_at ? 'muted' : 'primary'} />}
        title={formatTimestamp(logbookExport.created_at)}
        subtitle={`By ${logbookExport.exporter_name}`}
        trailing={revoked_at && <Badge tone="destructive" icon={Ban} label="Revoked" />}
      />
      <Text>
        {formatDate(start_date)} – {formatDate(end_date)} ·{' '}
        {formatCount(entry_count, 'verified entry', 'verified entries')}
      </Text>
      {!revoked_at && (
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            size="small"
            icon={QrCode}
            label="Check page"
            className="flex-1"
            onPress={() => Linking.openURL(logbookExport.authenticity_url)}
          />
          {isResident && (
            <Button
              variant="secondary"
              size="small"
              tone="destructive"
              label="Revoke"
              onPress={() => setIsDialogOpen(true)}
            />
          )}
        </View>
      )}
      {isDialogOpen && (
        <RequestDialog
          destructive
          title="Revoke this export?"
          message="Anyone who scans its QR code will see that you withdrew this copy. This can’t be undone."
          confirmLabel="Revoke export"
          successMessage="Export revoked"
          onSubmit={() => revokeExport(id)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}
