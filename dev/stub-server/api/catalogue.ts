import type { Catalogue } from '../../../src/api/types';
import { catalogue } from '../catalogue';

export function getCatalogue(): Catalogue {
  return catalogue;
}

export function getCatalogueVersion(): Pick<Catalogue, 'version'> {
  return { version: catalogue.version };
}
