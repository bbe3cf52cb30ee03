import { chooseTeam } from '@multipush/client/teams/acting';
import type { InboxItem } from '@multipush/contract/inbox';
import { useAppNavigation } from '../../navigation/routes.ts';

/** The inbox holds every team's messages, while Delivery Detail acts for the chosen team. */
export function useOpenDeliveries() {
  const navigation = useAppNavigation();
  return ({ id, team }: Pick<InboxItem, 'id' | 'team'>) => {
    chooseTeam(team?.id);
    navigation.navigate('DeliveryDetail', { messageId: id });
  };
}
