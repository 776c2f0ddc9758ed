/** Repeats the later sections, so that a short sample has the length of a real article. */
function buildArticle(opening: string, sections: string, repeatCount: number): string {
  return opening + sections.repeat(repeatCount);
}

export const WALKING_ARTICLE = buildArticle(
  `<p>For two years I have taken the same route each morning: down the lane, over the footbridge,
  and along the ridge until the wall gives out.</p>
  <p>I expected to be bored by spring. Instead the path grew larger. Repetition turned out to be a
  way of paying attention, and the hedge I had passed a hundred times became six different plants.</p>`,
  `<h2>What changes when nothing does</h2>
  <p>A new trail asks you to look at your feet. An old one lets you look up, and what you notice is
  time itself: the light arriving later, the stream running louder after rain.</p>
  <blockquote><p>You have to slow down before the hedge comes into focus.</p></blockquote>
  <p>By the second winter I knew which gate froze shut and which field the lapwings preferred. None
  of it was useful, and <em>all of it</em> was mine. I keep three rules:</p>
  <ul><li>Leave at the same time.</li><li>Carry nothing that makes a sound.</li>
  <li>Write down one thing when you get home.</li></ul>`,
  16,
);

export const FOCACCIA_ARTICLE = buildArticle(
  `<p>This is the bread for people who do not make bread. You stir four things together in the
  morning, and a slow rise in the fridge does the work while you are out.</p>
  <table><tr><th>Ingredient</th><th>Amount</th></tr><tr><td>Strong flour</td><td>500 g</td></tr>
  <tr><td>Warm water</td><td>420 g</td></tr><tr><td>Salt</td><td>10 g</td></tr>
  <tr><td>Dried yeast</td><td>4 g</td></tr></table>`,
  `<h2>Shaping and baking</h2>
  <p>Oil the tin more than feels sensible, tip the dough in and leave it alone until it reaches the
  corners. Dimple it with wet fingers, scatter rosemary and flaky salt, and bake in the hottest oven
  you have until the top is the colour of a conker. Cool it on a rack, or the base will steam.</p>`,
  12,
);

export const LISBON_ARTICLE = buildArticle(
  `<p>Lisbon is built on hills and is best taken at the speed of its trams, which is to say barely
  faster than walking. Three days is enough if you resist the urge to see everything.</p>`,
  `<h2>Start high, walk down</h2>
  <p>Ride to the top of Graça early, before the queues form, and let gravity plan the morning. The
  lanes of Alfama all end at the river eventually. Stop wherever the lunch menu is written on a
  paper tablecloth, then take the ferry across for the view back at sunset.</p>`,
  48,
);

export const DESIGN_DOC_ARTICLE = buildArticle(
  `<p>Most design documents are written to be approved rather than read. The good ones start with
  the decision, and spend their length on the alternatives that were turned down.</p>
  <pre><code>1. The problem, in one paragraph
2. The proposal
3. What we decided not to do</code></pre>`,
  `<h2>Write for the person who joins next year</h2>
  <p>They will not know which constraints were real and which were habit. Name each one, say what
  would have to change for you to choose differently, and keep the diagram small enough to redraw
  from memory.</p>`,
  26,
);
