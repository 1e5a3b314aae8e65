import {hash} from 'node:crypto';

export const hashText = text => hash('sha256', text, 'buffer');
