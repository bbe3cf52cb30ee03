import type { InboxItem } from '@multipush/contract/inbox';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useVisitTeam } from '../teams/useVisitTeam.ts';

/** The inbox holds every team's messages, while Delivery Detail acts for the chosen team. */
export function useOpenDeliveries() {
  const navigation = useAppNavigation();
  const visitTeam = useVisitTeam();
  return ({ id, team }: Pick<InboxItem, 'id' | 'team'>) => {
    visitTeam(team?.id);
    navigation.navigate('DeliveryDetail', { messageId: id });
  };
}
