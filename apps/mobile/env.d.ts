/** The `content.url` setting, inlined by babel.config.js. */
declare const __CONTENT_URL__: string;
