export { writeBatch } from './batches';
export { listMoves } from './history';
export { importBatch } from './import-batch';
export { lockProducts } from './locks';
export {
  findFollowUp,
  holdGoods,
  pickUpGoods,
  releaseGoods,
  returnGoods,
  settleFollowUp,
} from './order-stock';
export { atLevel, countLowStock } from './levels';
export { mountStock } from './routes';
