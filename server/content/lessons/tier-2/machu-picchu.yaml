title: Stones That Ride Out Earthquakes
tier: 2
steps:
  - read: Machu Picchu sits on a ridge in the Andes of Peru. The Inca built it in the 1400s, without iron tools or wheeled carts.
  - spell: In which mountains does it sit?
    answer: Andes
    acceptedAnswers: [the Andes]
  - read: Its finest walls use no mortar. The granite blocks fit so closely that a knife will not slide between them, and the walls lean inward, which steadies them in earthquakes.
  - spell: What kind of rock are the blocks?
    answer: granite
  - read: Much of the work is hidden. Under each farming terrace lie layers of stone and gravel that drain the heavy rain. They have held the slope for over five centuries.
  - spell: Spell "terrace".
    answer: terrace
  - spell: A century is 100 years. How many years are in five centuries?
    answer: 500
    acceptedAnswers: [five hundred]
  - spell: What important work do you think goes unseen?
