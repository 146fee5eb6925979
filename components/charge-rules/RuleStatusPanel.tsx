import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TopUpKind } from '../../domain/schemas/topUps';
import { radii, space, tones } from '../../utils/theme';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { RULE_APPEARANCES } from './ruleAppearances';
import type { ChargeRule, RuleFields } from './ruleFormProps';

interface RuleStatusPanelProps {
  rule: ChargeRule;
  ruleKind: TopUpKind;
  summary: string;
  onTurnOff: () => void;
}

/** The rule's switch over its summary. A paused rule has no switch, which would read as "on". */
export function RuleStatusPanel({
  rule,
  ruleKind,
  summary,
  onTurnOff,
}: RuleStatusPanelProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<RuleFields, 'enabled'>({ name: 'enabled' });
  const isPaused = rule.status === 'paused';

  return (
    <Panel variant="list">
      {isPaused ? (
        <ListRow
          icon="pause"
          tone="warning"
          title={t('autoRecharge.status.paused')}
          trailing={
            <Button
              variant="quiet"
              size="small"
              label={t('autoRecharge.turnOff')}
              onPress={onTurnOff}
            />
          }
        />
      ) : (
        <SwitchRow
          {...RULE_APPEARANCES[ruleKind]}
          title={t(`autoRecharge.${ruleKind}.title`)}
          value={field.value}
          onValueChange={field.onChange}
        />
      )}
      <View
        accessible
        style={[
          styles.summary,
          { backgroundColor: tones[field.value ? 'primary' : 'neutral'].tint },
        ]}
      >
        {isPaused && (
          <Text variant="labelSmall" color="primary">
            {t('autoRecharge.whenResumed')}
          </Text>
        )}
        <Text variant="bodySmall" color="label">
          {field.value ? summary : t(`autoRecharge.${ruleKind}.offSummary`)}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginHorizontal: space.lg,
    marginBottom: space.md,
    padding: space.md,
    borderRadius: radii.md,
  },
});
