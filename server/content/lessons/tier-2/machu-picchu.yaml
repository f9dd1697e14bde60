title: Stones That Ride Out Earthquakes
tier: 2
steps:
  - read: Machu Picchu sits on a ridge in the Andes of Peru. The Inca built it around 1450, without iron tools or wheeled carts.
  - spell: In which mountains does it sit?
    answer: Andes
    acceptedAnswers: [the Andes]
  - spell: Around what year was it built?
    answer: 1450
  - read: Its finest walls use no mortar. The granite blocks fit so closely that a knife will not slide between them, and the walls lean inward, which steadies them in earthquakes.
  - spell: What kind of rock are the blocks?
    answer: granite
  - read: Much of the work is hidden. Under each farming terrace lie layers of stone and gravel that drain the heavy rain. They have held the slope for over five centuries.
  - spell: Spell "terrace".
    answer: terrace
  - spell: What important work do you think goes unseen?
