import { render } from 'preact';

import { LivePage } from './LivePage';

render(<LivePage />, document.body.appendChild(document.createElement('div')));
