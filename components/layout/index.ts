export { QueryList } from './query-list'
export { QueryState } from './query-state'
export { StackScreen } from './stack-screen'
export { TabScreen } from './tab-screen'
