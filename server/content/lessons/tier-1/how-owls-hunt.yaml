title: Hunting by Ear
tier: 1
steps:
  - read: A barn owl can catch a mouse in total darkness. Its heart-shaped face works like a dish that gathers sound.
  - spell: Spell "sound".
    answer: sound
  - read: One ear sits higher than the other, which helps the owl tell if a rustle is above or below. Soft fringes on its feathers hush its own flight.
  - spell: Which body part sits higher on one side?
    answer: ear
    acceptedAnswers: [an ear, ears, one ear, the ear]
  - read: An owl can barely move its eyes, so it turns its head instead. Its neck has fourteen bones. A human neck has seven.
  - spell: How many more neck bones does an owl have than a human?
    answer: 7
    acceptedAnswers: [seven]
  - spell: Which of your senses tells you the most about a place?
