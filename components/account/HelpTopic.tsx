import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../utils/theme';
import { Icon } from '../ui/Icon';
import { RowLayout } from '../ui/RowLayout';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

export function HelpTopic({
  question,
  answer,
}: {
  question: string;
  answer: string;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Tappable
        aria-label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowLayout
          title={question}
          accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />}
        />
      </Tappable>
      {isExpanded && (
        <Text variant="bodySmall" color="secondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
