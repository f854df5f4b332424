/* One file serves weights 500 to 700, which saves 22 KB on the first screen. */

/* The last matching range wins. The Vietnamese subset is the smallest one with Kikuyu's ĩ and ũ. */
@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 400;
  font-display: swap;
  src: url('be-vietnam-pro-latin-ext-400-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1E9F, U+20A0-20AB, U+20AD-20C0;
}

@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 500 700;
  font-display: swap;
  src: url('be-vietnam-pro-latin-ext-600-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1E9F, U+20A0-20AB, U+20AD-20C0;
}

@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 400;
  font-display: swap;
  src: url('be-vietnam-pro-vietnamese-400-normal.woff2');
  unicode-range:
    U+0102-0103, U+0110-0111, U+0128-0129, U+0168-0169, U+01A0-01B0,
    U+0300-0309, U+1EA0-1EF9;
}

@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 500 700;
  font-display: swap;
  src: url('be-vietnam-pro-vietnamese-600-normal.woff2');
  unicode-range:
    U+0102-0103, U+0110-0111, U+0128-0129, U+0168-0169, U+01A0-01B0,
    U+0300-0309, U+1EA0-1EF9;
}

@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 400;
  font-display: swap;
  src: url('be-vietnam-pro-latin-400-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+2000-206F, U+20AC, U+2122,
    U+2212;
}

@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 500 700;
  font-display: swap;
  src: url('be-vietnam-pro-latin-600-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+2000-206F, U+20AC, U+2122,
    U+2212;
}

/* Scaled to Be Vietnam Pro's width, so that text does not reflow when the font arrives. */
@font-face {
  font-family: 'Be Vietnam Pro Fallback';
  src: local('Roboto'), local('Arial'), local('Liberation Sans');
  size-adjust: 110%;
}
