title: A Memory in Marble
tier: 2
steps:
  - read: When Mumtaz Mahal died in 1631, her husband, the emperor Shah Jahan, ordered a tomb for her beside a river in Agra, India.
  - spell: Spell "emperor".
    answer: emperor
  - read: Some 20,000 workers built the Taj Mahal. Its white marble looks pink at dawn and golden by moonlight. The flowers on its walls are made of inlaid colored stone.
  - spell: Which white stone covers the building?
    answer: marble
  - read: Four slim towers stand at the corners. The writing around the great arches is said to grow larger toward the top, so that it looks even from the ground.
  - spell: How many towers stand at the corners?
    answer: 4
    acceptedAnswers: [four]
  - spell: How would you honor someone who matters to you?
