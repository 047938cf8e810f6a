<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html, body { height: 100%; overflow: hidden; }
      body { display: flex; align-items: center; justify-content: center; gap: 32px; }
      #root { display: flex; position: relative; width: 100%; height: 100%; overflow: hidden; }
      /* A covered screen keeps its layout, as on a phone. With rows of no height, a list would load the whole chat. */
      #root [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
      #root input:focus { outline: none; }
      aside { display: none; gap: 24px; width: 220px; color: #19181f; font: 14px/1.5 system-ui, sans-serif; }
      aside #back { padding: 8px; border-radius: 8px; background: #fff; }
      #picker { width: 340px; padding: 16px; border: 0; border-radius: 16px; font: 14px/1.4 system-ui, sans-serif; }
      #picker::backdrop { background: #0009; }
      #picker h1 { margin-bottom: 4px; font-size: 18px; font-weight: 700; }
      #picker button, #picker label { display: block; width: 100%; padding: 10px 0; border-top: 1px solid #e1dfec; text-align: left; font-weight: 600; }
      #picker small, #picker input { display: block; color: #63617a; font-weight: 400; }
      @media (min-width: 700px) {
        html body { background: #b9b7c6 !important; }
        #root { width: 390px; max-height: 844px; border-radius: 24px; }
        aside { display: grid; }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside>
      <label id="share">Share files to the app, as the messenger would <input type="file" multiple /></label>
      <button id="back">Go back, as a swipe would</button>
    </aside>
    <dialog id="picker">
      <h1>Stand-in picker</h1>
      <div></div>
      <label>From disk <input type="file" multiple /></label>
      <form method="dialog"><button>Close picker</button></form>
    </dialog>
  </body>
</html>
