import { SCREENS } from '../../screenNames';
import { QueuePage } from './QueuePage';
import { TasksPage } from './TasksPage';

export const conciergeFlow = {
  tabs: [
    {
      name: SCREENS.conciergeTasks,
      component: TasksPage,
      icon: 'tasks',
      labelKey: 'concierge:tabs.tasks',
    },
    {
      name: SCREENS.conciergeQueue,
      component: QueuePage,
      icon: 'queue',
      labelKey: 'concierge:tabs.queue',
    },
  ],
};
