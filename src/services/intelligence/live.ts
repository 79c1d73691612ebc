import { onDeviceModel } from '@/platform/intelligence/adapter';
import { refinerOn } from './refine';

/** This loads the whole grammar, so import it lazily, as the parser is. */
export const refineOnDevice = refinerOn(onDeviceModel);
