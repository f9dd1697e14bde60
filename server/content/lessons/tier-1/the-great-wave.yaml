title: The Great Wave
tier: 1
steps:
  - read: Around 1831, the Japanese artist Hokusai drew a huge wave curling over three boats. Far behind it, looking tiny, stands Mount Fuji.
  - spell: Which mountain stands behind the wave?
    answer: Fuji
    acceptedAnswers: [Mount Fuji]
  - spell: How many boats are in the picture?
    answer: 3
    acceptedAnswers: [three]
  - read: The picture is a print. Carvers cut the design into blocks of wood, and printers inked them to make thousands of cheap copies.
  - spell: Spell "print".
    answer: print
  - read: Hokusai was about seventy when he made it, using a deep blue that had come from Europe. He wrote that his best work still lay ahead of him.
  - spell: Which color had come from Europe?
    answer: blue
    acceptedAnswers: [deep blue]
  - spell: What would you like to keep improving at for your whole life?
