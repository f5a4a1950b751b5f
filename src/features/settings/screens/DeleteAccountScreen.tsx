import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';

import type { Reauthentication } from '@api/endpoints/auth';
import { ApiError } from '@api/errors';
import {
  AppBar,
  Button,
  ListCard,
  ListRow,
  PageIntroduction,
  QueryBoundary,
  ScrollScreen,
  SectionHeader,
} from '@components/ui';
import { ReauthenticationSheet } from '@features/auth/components/ReauthenticationSheet';

import {
  useDeleteAccount,
  useDeletionCheck,
} from '../hooks/useAccountDeletion';

const BLOCKER_ROWS = {
  open_orders: { icon: ReceiptText, title: 'Open orders' },
  unpaid_balance: { icon: Landmark, title: 'Money we owe you' },
};

export function DeleteAccountScreen() {
  const checkQuery = useDeletionCheck();
  const deletion = useDeleteAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function deleteAccount(proof: Reauthentication): Promise<void> {
    try {
      await deletion.mutateAsync(proof);
    } catch (error) {
      // An order arrived after the check.
      if (error instanceof ApiError && error.code in BLOCKER_ROWS) {
        setIsSheetVisible(false);
        checkQuery.refetch();
      }
      throw error;
    }
  }

  return (
    <ScrollScreen
      header={<AppBar title="Delete account" />}
      footer={
        checkQuery.data && (
          <Button
            label="Delete my account"
            variant="danger"
            disabled={checkQuery.data.blockers.length > 0}
            onPress={() => setIsSheetVisible(true)}
          />
        )
      }
      onRefresh={checkQuery.refetch}
    >
      <QueryBoundary
        query={checkQuery}
        errorTitle="We couldn't check your account"
      >
        {({ blockers }) => (
          <>
            {blockers.length === 0 ? (
              <PageIntroduction
                title="Sorry to see you go"
                message="Just taking a break? Simply stop listing. There's nothing to cancel and nothing to pay."
              />
            ) : (
              <>
                <PageIntroduction
                  title="Not just yet"
                  message="You can delete your account once everything here is settled."
                />
                <ListCard>
                  {blockers.map(({ code, message }) => (
                    <ListRow
                      key={code}
                      {...BLOCKER_ROWS[code]}
                      tone="accent"
                      subtitle={message}
                    />
                  ))}
                </ListCard>
              </>
            )}
            <SectionHeader title="When you delete it" />
            <ListCard>
              <ListRow
                icon={Tag}
                tone="neutral"
                title="Your listings end"
                subtitle="Customers stop seeing them at once"
              />
              <ListRow
                icon={Eraser}
                tone="neutral"
                title="We erase your details"
                subtitle="Your profile, photos and chats go for good"
              />
              <ListRow
                icon={Archive}
                tone="neutral"
                title="We keep your sales figures"
                subtitle="They're needed for tax records. Save any statements you want first"
              />
            </ListCard>
          </>
        )}
      </QueryBoundary>
      <ReauthenticationSheet
        isVisible={isSheetVisible}
        title="Delete your account?"
        message="This can't be undone. Every phone that uses this account will be signed out."
        confirmLabel="Delete for good"
        isDestructive
        onConfirm={deleteAccount}
        onClose={() => setIsSheetVisible(false)}
      />
    </ScrollScreen>
  );
}
