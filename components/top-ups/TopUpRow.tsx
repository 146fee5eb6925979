import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopUp } from '../../domain/schemas/topUps';
import { formatRelativeDateTime } from '../../utils/dates';
import { tones } from '../../utils/theme';
import { getTopUpStatus } from '../../utils/topUpStatus';
import { describeTopUp, getTopUpCardName, getTopUpTitle } from '../../utils/topUpText';
import { RowLayout } from '../ui/RowLayout';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { useIsLargeText } from '../ui/useIsLargeText';
import { STATUS_APPEARANCES } from './statusAppearances';
import { TopUpAmount } from './TopUpAmount';

interface TopUpRowProps {
  topUp: TopUp;
  showCard?: boolean;
}

/** A compact row that opens the top-up's receipt. */
export function TopUpRow({ topUp, showCard = false }: TopUpRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const status = getTopUpStatus(topUp);
  const { icon, tone } = STATUS_APPEARANCES[status];
  const date = formatRelativeDateTime(topUp.createdAt);
  return (
    <Tappable
      aria-label={describeTopUp(topUp)}
      onPress={() => router.navigate(`/top-ups/${topUp.id}`)}
    >
      <RowLayout
        icon={icon}
        tone={tone}
        title={getTopUpTitle(topUp)}
        subtitle={showCard ? `${getTopUpCardName(topUp)}\n${date}` : date}
        detail={
          <>
            <TopUpAmount topUp={topUp} variant="labelSmall" />
            <Text
              variant="caption"
              weight="medium"
              align={isLargeText ? 'left' : 'right'}
              style={{ color: tones[tone].text }}
            >
              {t(`topUps.status.${status}`)}
            </Text>
          </>
        }
      />
    </Tappable>
  );
}
