title: A Memory in Marble
tier: 2
steps:
  - read: When Mumtaz Mahal died in 1631, her husband, the emperor Shah Jahan, ordered a tomb for her beside a river in Agra, India.
  - spell: Spell "emperor".
    answer: emperor
  - read: Thousands of workers built the Taj Mahal. Its white marble looks pink at dawn and golden at sunset. The flowers on its walls are made of inlaid colored stone.
  - spell: Which white stone covers the building?
    answer: marble
  - read: Four slim towers stand at the corners. Verses from the Quran frame the great arches, each letter cut from black stone and set into the wall.
  - spell: How many towers stand at the corners?
    answer: 4
    acceptedAnswers: [four]
  - spell: How would you honor someone who matters to you?
