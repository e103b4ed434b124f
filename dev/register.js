// Preloaded with `node -r` so that scripts can import the app's modules.
require('@babel/register')(require('./babel.node'));
