title: There Is No Lead in a Pencil
tier: 1
steps:
  - read: In the 1500s, people in northern England found a soft black mineral that left a dark line. Farmers used it to mark their sheep.
  - spell: Which animals did the farmers mark?
    answer: sheep
  - read: It was mistaken for lead, but it was graphite, a form of carbon. Its atoms lie in thin sheets that slide off onto paper.
  - spell: Spell "atoms".
    answer: atoms
  - read: In 1795, a French inventor mixed graphite with clay and baked it. More clay makes a harder pencil. Most pencils today have six sides, which keeps them from rolling away.
  - spell: How many sides do most pencils have?
    answer: 6
    acceptedAnswers: [six]
  - spell: Does the tool you write with change what you write? How?
