// A worker thread does not inherit the TypeScript loader of the process that starts it.
import { register } from 'tsx/esm/api';

register();
const { renderMetatile } = await import('./renderMetatile.ts');

export default renderMetatile;
