export { writeBatch } from './batches';
export type { NewMove } from './ledger';
export { lockProducts } from './locks';
export {
  findFollowUp,
  holdGoods,
  pickUpGoods,
  releaseGoods,
  returnGoods,
  settleFollowUp,
} from './order-stock';
