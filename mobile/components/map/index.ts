export { PinMap } from './PinMap';
export { RouteMap } from './RouteMap';
