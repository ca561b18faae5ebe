import MessageCircle from 'lucide-react-native/icons/message-circle';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Switch } from '@/components/Switch';

import { updatePreferences, usePreferencesStore } from './preferencesStore';

const TOGGLES = [
  { name: 'notifyMessages', icon: MessageCircle },
  { name: 'notifyListings', icon: Tag },
] as const;

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation('profile');
  const preferences = usePreferencesStore();

  return (
    <ListGroup title={t('notifications')}>
      {TOGGLES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(name)}
          trailing={
            <Switch
              label={t(name)}
              value={preferences[name]}
              onChange={(value) => updatePreferences({ [name]: value })}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
