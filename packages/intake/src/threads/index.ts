export { serveTasks } from './serve-tasks';
export { createThreadPool } from './thread-pool';
