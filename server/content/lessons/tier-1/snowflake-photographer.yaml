title: The Farmer Who Photographed Snow
tier: 1
steps:
  - read: Wilson Bentley grew up on a Vermont farm and loved snow. As a teenager he tried to draw snowflakes under a microscope, but they vanished before he could finish.
  - spell: Spell "snow".
    answer: snow
  - read: In 1885 he managed to photograph one. He worked in the cold, caught flakes on a black tray and held his breath so that they would not melt.
  - spell: What color was his tray?
    answer: black
  - read: He took more than 5,000 pictures. A typical crystal has six arms, because of how water molecules link as they freeze. Its path through the cloud shapes the rest.
  - spell: How many arms does a typical snow crystal have?
    answer: 6
    acceptedAnswers: [six]
  - spell: What small detail do you notice that others overlook?
