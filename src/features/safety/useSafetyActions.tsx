import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ActionSheet';
import { useAccount } from '@/features/session/useAccount';

import { type MemberIdentity, useUnblockMember } from './blockMutations';
import { BlockSheet } from './BlockSheet';
import type { ReportTarget } from './reportReasons';
import { ReportSheet } from './ReportSheet';

interface SafetyOptions {
  member: MemberIdentity;
  /** The member's listing or message to report. The default is the member. */
  target?: ReportTarget;
  onBlocked?: () => void;
}

interface SafetyActions {
  /** Report, and Block or Unblock, for an `ActionSheet`. */
  actions: SheetAction[];
  /** Must stay rendered after the `ActionSheet` has closed. */
  sheets: ReactElement;
}

export function useSafetyActions({
  member,
  target = { targetType: 'user', targetId: member.id },
  onBlocked,
}: SafetyOptions): SafetyActions {
  const { t } = useTranslation('safety');
  const [openSheet, setOpenSheet] = useState<'report' | 'block' | null>(null);
  const isBlocked = useAccount().blockedUserIds.includes(member.id);
  const { mutate: unblockMember } = useUnblockMember();
  const closeSheet = (): void => setOpenSheet(null);
  const name = member.displayName;

  return {
    actions: [
      {
        label: t(`report.titles.${target.targetType}`),
        icon: Flag,
        onPress: () => setOpenSheet('report'),
      },
      isBlocked
        ? { label: t('unblock.action', { name }), icon: Ban, onPress: () => unblockMember(member) }
        : {
            label: t('block.action', { name }),
            icon: Ban,
            isDestructive: true,
            onPress: () => setOpenSheet('block'),
          },
    ],
    sheets: (
      <>
        <ReportSheet
          key={target.targetId}
          target={target}
          isOpen={openSheet === 'report'}
          onClose={closeSheet}
        />
        <BlockSheet
          member={member}
          isOpen={openSheet === 'block'}
          onClose={closeSheet}
          onBlocked={onBlocked}
        />
      </>
    ),
  };
}
