title: Why Bees Dance
tier: 1
steps:
  - read: A honeybee that finds good flowers flies home and dances. In the dark of the hive, other bees crowd close and follow her moves by touch.
  - spell: Spell "dance".
    answer: dance
  - read: She runs in a line, shaking her body, then loops back. The angle of the line shows which way to fly compared with the sun. A longer run means a longer trip.
  - spell: What in the sky do bees use as a compass?
    answer: sun
    acceptedAnswers: [the sun]
  - read: Karl von Frisch spent decades decoding the dance and shared a Nobel Prize in 1973. He painted tiny dots on bees to tell them apart, then watched where their four wings took them.
  - spell: How many wings does a bee have?
    answer: 4
    acceptedAnswers: [four]
  - spell: What do people miss when they only pay attention to words?
