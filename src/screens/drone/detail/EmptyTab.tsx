import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { DroneSection } from '../../../domain/drone/labels';
import { useAppNavigation } from '../../../navigation/routes';

interface EmptyTabProps {
  droneId: string;
  section: DroneSection;
  title: string;
  message: string;
  actionLabel: string;
}

/** Says what belongs in a tab, and opens Edit on it. */
export function EmptyTab({
  droneId,
  section,
  title,
  message,
  actionLabel,
}: EmptyTabProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card title={title}>
      <AppText color="foregroundMuted">{message}</AppText>
      <Button
        variant="outline"
        icon="plus"
        label={actionLabel}
        onPress={() => navigation.navigate('DroneForm', { droneId, section })}
      />
    </Card>
  );
}
