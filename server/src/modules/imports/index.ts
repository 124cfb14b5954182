export { mountImports } from './routes';
