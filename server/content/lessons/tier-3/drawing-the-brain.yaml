title: The Artist Who Drew the Brain
tier: 3
steps:
  - read: As a boy in Spain, Santiago Ramón y Cajal hated school and loved to draw. He became a scientist and spent years sketching brain tissue through a microscope.
  - spell: Which instrument did he look through?
    answer: microscope
    acceptedAnswers: [a microscope]
  - read: Most experts thought that the brain was one continuous net. He saw separate cells, now called neurons. Messages cross between them at tiny gaps called synapses.
  - spell: What are the tiny gaps called?
    answer: synapses
    acceptedAnswers: [synapse]
  - read: A human brain has about 86 billion neurons. Their connections change with practice all through life, and no two brains are wired alike.
  - spell: Spell "connections".
    answer: connections
  - spell: About how many billion neurons does a brain have?
    answer: 86
    acceptedAnswers: [eighty-six]
  - read: Cajal believed that each of us can be the sculptor of our own brain.
  - spell: What do you wish scientists understood about your brain?
