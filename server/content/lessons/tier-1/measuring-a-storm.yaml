title: How Far Away Is the Storm?
tier: 1
steps:
  - read: Inside a storm cloud, bits of ice collide and build up electric charge. When the charge grows large enough, it leaps as lightning.
  - spell: Bits of what collide inside the cloud?
    answer: ice
  - read: A bolt heats the air to several times the temperature of the Sun's surface. The air bursts outward, and that shock is thunder.
  - spell: Spell "bolt".
    answer: bolt
  - read: Light reaches you almost at once, but sound needs about five seconds to go a mile. If thunder can be heard at all, it is time to be indoors.
  - spell: Thunder comes 10 seconds after a flash. How many miles away was it?
    answer: 2
    acceptedAnswers: [two]
  - spell: Describe a storm in your own way.
