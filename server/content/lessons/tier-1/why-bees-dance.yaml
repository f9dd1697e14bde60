title: Why Bees Dance
tier: 1
steps:
  - read: A honeybee that finds good flowers flies home and performs a dance. In the dark of the hive, other bees crowd close and follow her moves by touch.
  - spell: Spell "dance".
    answer: dance
  - read: She runs in a line, shaking her body, then loops back. The angle of the line shows which way to fly compared with the sun. A longer run means a longer trip.
  - spell: What in the sky do bees use as a compass?
    answer: sun
    acceptedAnswers: [the sun]
  - read: Karl von Frisch spent decades decoding the dance and shared a Nobel Prize in 1973. He painted tiny dots on bees to tell them apart. Many had doubted that an insect could have so much to say.
  - spell: In what year did he share the prize?
    answer: 1973
  - spell: What do people miss when they only pay attention to words?
