import React from 'react';

import { App } from '@app/App';

import { browserServices, standIns } from '../standIns';
import { renderPreview } from './renderPreview';

function Preview() {
  return <App services={browserServices} />;
}

window.standIns = standIns;
renderPreview(Preview);
