title: An Idea Stuck to a Dog
tier: 1
steps:
  - read: In the 1940s, the Swiss engineer George de Mestral came back from the woods with burrs stuck all over his dog. He wondered why they held on so well.
  - spell: Which animal were the burrs stuck to?
    answer: dog
    acceptedAnswers: [his dog, a dog, the dog]
  - read: Under a microscope he saw hundreds of tiny hooks. They caught on any loop of fur or thread.
  - spell: What did he see on the burrs?
    answer: hooks
    acceptedAnswers: [hook, tiny hooks]
  - read: He spent about ten years copying them. Cotton wore out, but nylon worked. His fastener, Velcro, now closes shoes and keeps astronauts' tools from drifting away.
  - spell: About how many years did the work take?
    answer: 10
    acceptedAnswers: [ten]
  - spell: Spell "nylon".
    answer: nylon
  - read: Many inventions begin this way, with someone growing curious about a nuisance.
  - spell: Which everyday nuisance would you like to solve?
