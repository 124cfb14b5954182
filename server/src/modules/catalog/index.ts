export { listOwnProducts } from './own-products';
export {
  insertProducts,
  nameKey,
  type ProductToAdd,
  type ProductToChange,
  updateProducts,
} from './product-writes';
export { mountCatalog } from './routes';
