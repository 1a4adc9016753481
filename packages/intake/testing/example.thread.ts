import { setTimeout } from 'node:timers/promises';
import { AppError } from '@evenhand/api';
import { serveTasks } from '../src/threads/serve-tasks';

export default serveTasks({
  wait: (ms: number) => setTimeout(ms, ms),
  refuse: (message: string) => Promise.reject(new AppError('file_locked', message)),
  hang: () => {
    for (;;);
  },
});
