import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberProfile } from '@/api/members';
import { ActionSheet } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { useSafetyActions } from '@/features/safety/useSafetyActions';
import { goBack } from '@/lib/navigation';

interface MemberMenuProps {
  member: MemberProfile;
}

export function MemberMenu({ member }: MemberMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { actions, sheets } = useSafetyActions({ member, onBlocked: goBack });
  return (
    <>
      <IconButton icon={Ellipsis} label={t('more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={member.displayName}
        actions={actions}
      />
      {sheets}
    </>
  );
}
