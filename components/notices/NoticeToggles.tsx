import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '../../domain/schemas/account';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { saveNotificationSetting, type NotificationSetting } from '../../stores/noticesStore';
import { Panel } from '../ui/Panel';
import type { RowContent } from '../ui/RowLayout';
import { SwitchRow } from '../ui/SwitchRow';

export function NoticeToggles({ user }: { user: User }): ReactElement {
  return (
    <Panel variant="ruled">
      <NoticeToggle user={user} setting="notifyAutoRecharge" icon="repeat" tone="violet" />
      <NoticeToggle user={user} setting="notifyService" icon="megaphone-outline" tone="accent" />
    </Panel>
  );
}

interface NoticeToggleProps extends Pick<RowContent, 'icon' | 'tone'> {
  user: User;
  setting: NotificationSetting;
}

function NoticeToggle({ user, setting, ...appearance }: NoticeToggleProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [requestedValue, setRequestedValue] = useState(false);
  const save = useAction(
    async (value: boolean) => {
      setRequestedValue(value);
      await saveNotificationSetting(setting, value);
    },
    { toastOnError: true },
  );
  const isEnabled = save.isBusy ? requestedValue : user[setting];

  return (
    <SwitchRow
      {...appearance}
      title={t(`notices.toggle.${setting}`)}
      subtitle={t(isEnabled ? 'notices.toggle.onHint' : 'notices.toggle.offHint')}
      value={isEnabled}
      disabled={isOffline}
      onValueChange={save.run}
    />
  );
}
