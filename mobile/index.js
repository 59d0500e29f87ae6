import { registerRootComponent } from 'expo';

import './locales';
import './web/sharedChunk';
import { Root } from './Root';

registerRootComponent(Root);
