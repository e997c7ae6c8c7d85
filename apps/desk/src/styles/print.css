/* Paper is black on white in either theme. */
.paper {
  width: 100%;
  max-width: 764px;
  margin: 0 auto;
  padding: min(32px, 4vw);
  border: 1px solid var(--border);
  background: white;
  color: black;
  color-scheme: light;
}
.paper h2 {
  font-size: 18px;
  font-weight: 700;
}
.paper-plan svg {
  display: block;
  width: 100%;
  height: auto;
  margin: 4px 0 8px;
}
.paper-key {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 14px;
  font-size: 12px;
}
.paper-columns {
  margin-top: 10px;
  columns: 3 180px;
  column-gap: 18px;
  font-size: 11px;
  line-height: 1.3;
}
.paper-booth {
  margin-bottom: 6px;
  break-inside: avoid;
  strong {
    display: block;
    font-weight: 700;
  }
}
.paper-item {
  padding-left: 10px;
  text-indent: -10px;
  break-inside: avoid;
}
.poster {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 14px;
  text-align: center;
}
.poster img {
  width: 88px;
  border-radius: 20px;
}
.poster h2 {
  font-size: min(64px, 10vw);
  line-height: 1.05;
  letter-spacing: -1.5px;
}
.poster svg {
  width: 440px;
  max-width: 100%;
}
.poster-lead {
  font-size: min(28px, 6vw);
  font-weight: 600;
  line-height: 1.2;
}

@page {
  margin: 0.45in;
}

@media print {
  :root {
    color-scheme: light;
  }
  body {
    background: white;
  }
  .top-bar,
  .side-menu,
  .bottom-bar,
  .toast-area,
  .page-header,
  .segments,
  .alert {
    display: none;
  }
  .desk,
  .desk main,
  .desk main > .stack {
    display: block;
    padding: 0;
  }
  .paper {
    max-width: 700px;
    padding: 0;
    border: 0;
  }
  .paper + .paper {
    break-before: page;
  }
  .poster {
    padding-top: 32px;
  }
}
