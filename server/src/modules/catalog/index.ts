export { listOwnProducts } from './own-products';
export { insertProducts, nameKey, updateProducts } from './product-writes';
export { mountCatalog } from './routes';
